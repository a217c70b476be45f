from tests.support.report_fixtures import queue_consumer, smtp_sink

__all__ = ["queue_consumer", "smtp_sink"]
