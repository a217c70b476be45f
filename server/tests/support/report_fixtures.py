import pytest
from pydantic import SecretStr

from tests.support.reports import QueueConsumer
from tests.support.smtp_sink import SmtpSink


@pytest.fixture
def smtp_sink(settings):
    with SmtpSink() as sink:
        settings.smtp_url = SecretStr(f"smtp://127.0.0.1:{sink.port}")
        yield sink


@pytest.fixture
def queue_consumer(settings, clock):
    consumer = QueueConsumer(settings, clock)
    consumer.delete_queue()
    yield consumer
    consumer.delete_queue()
