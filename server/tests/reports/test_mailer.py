import ssl
import subprocess
from email.message import EmailMessage
from uuid import uuid4

import pytest
from aiosmtpd.smtp import AuthResult

from dev.settings import DevSettings
from floorturn.reports.mailer import send_to_each_recipient
from tests.support.smtp_sink import SmtpSink

OWNER = "owner@summit.example"
CREATE_CERTIFICATE = (
    "openssl req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -subj /CN=sink"
    " -addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out certificate.pem"
)

pytestmark = pytest.mark.filterwarnings("ignore:Session.login_data", "ignore:Requiring AUTH")


@pytest.fixture
def tls_context(tmp_path):
    subprocess.run(CREATE_CERTIFICATE.split(), cwd=tmp_path, check=True, capture_output=True)
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(tmp_path / "certificate.pem", tmp_path / "key.pem")
    return context


@pytest.fixture
def trusted_tls_context(tls_context, tmp_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "certificate.pem"))
    return tls_context


def authenticate_login(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials == (b"reports@summit", b"p:ss"), handled=False)


async def send_message(sink, url_prefix, recipients=(OWNER,)):
    settings = DevSettings(smtp_url=f"{url_prefix}127.0.0.1:{sink.port}")
    return await send_to_each_recipient(settings, EmailMessage(), list(recipients), uuid4())


async def test_smtp_url_with_a_login_uses_starttls(trusted_tls_context):
    with SmtpSink(tls_context=trusted_tls_context, auth_required=True, authenticator=authenticate_login) as sink:
        await send_message(sink, "smtp://reports%40summit:p%3Ass@")

    assert sink.list_recipients() == [OWNER]


async def test_smtps_url_connects_with_tls(trusted_tls_context):
    with SmtpSink(ssl_context=trusted_tls_context) as sink:
        await send_message(sink, "smtps://")

    assert sink.list_recipients() == [OWNER]


async def test_wrong_password_is_reported(trusted_tls_context):
    with SmtpSink(tls_context=trusted_tls_context, authenticator=authenticate_login) as sink:
        result = await send_message(sink, "smtp://reports%40summit:wrong@")

    assert result.error_messages == ["The mail server refused Floorturn's sign-in."]


async def test_login_is_never_sent_without_tls():
    with SmtpSink(auth_require_tls=False, authenticator=authenticate_login) as sink:
        result = await send_message(sink, "smtp://reports%40summit:p%3Ass@")

    assert result.error_messages == ["A secure connection to the mail server couldn't be set up."]


async def test_untrusted_certificate_is_refused(tls_context):
    with SmtpSink(tls_context=tls_context) as sink:
        result = await send_message(sink, "smtp://")

    assert result.error_messages == ["A secure connection to the mail server couldn't be set up."]


async def test_address_that_the_server_cannot_encode_does_not_stop_the_others():
    with SmtpSink(enable_SMTPUTF8=False) as sink:
        await send_message(sink, "smtp://", ["zoë@summit.example", OWNER])

    assert sink.list_recipients() == [OWNER]


async def test_address_with_an_international_domain_needs_no_smtputf8():
    with SmtpSink(enable_SMTPUTF8=False) as sink:
        result = await send_message(sink, "smtp://", ["owner@müller.example"])

    assert (result.delivered_recipients, sink.list_recipients()) == (
        ["owner@müller.example"],
        ["owner@xn--mller-kva.example"],
    )


async def test_address_that_is_invalid_in_a_header_does_not_stop_the_others():
    with SmtpSink() as sink:
        await send_message(sink, "smtp://", ["=?utf-8?q?a=0D=0Ab?=@summit.example", OWNER])

    assert sink.list_recipients() == [OWNER]


async def test_refusal_that_closes_the_connection_does_not_stop_the_others():
    with SmtpSink() as sink:
        sink.recipient_refusals["unknown@summit.example"] = "421 Closing the connection"
        await send_message(sink, "smtp://", ["unknown@summit.example", OWNER])

    assert sink.list_recipients() == [OWNER]
