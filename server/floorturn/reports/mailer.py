"""Sends a message by SMTP. The error messages are shown to managers."""

import logging
from dataclasses import dataclass, field
from email.message import EmailMessage
from email.utils import parseaddr
from ssl import SSLError
from urllib.parse import unquote, urlsplit
from uuid import UUID, uuid5

import aiosmtplib
from email_validator import validate_email

from floorturn.config import WorkerSettings

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_S = 30
MIN_PERMANENT_REPLY_CODE = 500
MAX_REPLY_LENGTH = 200


@dataclass
class SendResult:
    delivered_recipients: list[str] = field(default_factory=list)
    error_messages: list[str] = field(default_factory=list)
    # False when the only errors are addresses that the mail server will never accept.
    has_temporary_error: bool = False

    def add_error(self, message: str, *, is_temporary: bool) -> None:
        self.error_messages.append(message)
        self.has_temporary_error |= is_temporary


def create_smtp_client(smtp_url: str) -> aiosmtplib.SMTP:
    """`smtps://` connects with TLS. `smtp://` upgrades when the server offers it, and requires that for a login."""
    url = urlsplit(smtp_url)
    use_tls = url.scheme == "smtps"
    return aiosmtplib.SMTP(
        hostname=url.hostname,
        port=url.port,
        username=unquote(url.username) if url.username else None,
        password=unquote(url.password) if url.password else None,
        use_tls=use_tls,
        start_tls=True if url.username and not use_tls else None,
        timeout=SMTP_TIMEOUT_S,
    )


def format_reply(error: aiosmtplib.SMTPResponseException) -> str:
    return f"{error.code} {' '.join(error.message.split())[:MAX_REPLY_LENGTH]}"


def describe_connection_error(error: Exception) -> str:
    if isinstance(error, aiosmtplib.SMTPAuthenticationError):
        return "The mail server refused Floorturn's sign-in."
    if isinstance(error, aiosmtplib.SMTPResponseException):
        return f"The mail server refused the message ({format_reply(error)})."
    if isinstance(error, ConnectionError | TimeoutError) and not isinstance(error.__cause__, SSLError):
        return "The mail server couldn't be reached."
    return "A secure connection to the mail server couldn't be set up."


def encode_domain(address: str) -> str:
    """With its domain in Punycode, an address needs SMTPUTF8 only if the part before the @ is not ASCII."""
    return validate_email(address, check_deliverability=False).ascii_email or address


async def send_copy(client: aiosmtplib.SMTP, message: EmailMessage, recipient: str, result: SendResult) -> None:
    # A mail server may close the connection when it refuses an address.
    if not client.is_connected:
        await client.connect()
    try:
        address = encode_domain(recipient)
        del message["To"]
        message["To"] = address
        await client.send_message(message, recipients=[address])
        result.delivered_recipients.append(recipient)
    except ValueError:
        result.add_error(f"{recipient} isn't a valid e-mail address.", is_temporary=False)
    except aiosmtplib.SMTPNotSupported:
        result.add_error(f"The mail server doesn't support the letters in {recipient}.", is_temporary=False)
    except (aiosmtplib.SMTPRecipientsRefused, aiosmtplib.SMTPDataError) as error:
        reply = error.recipients[0] if isinstance(error, aiosmtplib.SMTPRecipientsRefused) else error
        result.add_error(
            f"The mail server refused {recipient} ({format_reply(reply)}).",
            is_temporary=reply.code < MIN_PERMANENT_REPLY_CODE,
        )


async def send_to_each_recipient(
    settings: WorkerSettings, message: EmailMessage, recipients: list[str], run_id: UUID
) -> SendResult:
    """Each recipient gets a separate copy, so that a refused address affects no other."""
    result = SendResult()
    if settings.smtp_url is None or settings.mail_from is None:
        result.add_error("E-mail isn't set up on this server. Ask your administrator.", is_temporary=True)
        return result
    message["From"] = settings.mail_from
    sender_domain = parseaddr(settings.mail_from)[1].rpartition("@")[2]
    try:
        async with create_smtp_client(settings.smtp_url.get_secret_value()) as client:
            for recipient in recipients:
                del message["Message-ID"]
                # The same in every attempt, so that a mailbox can discard a copy sent again after a worker died.
                message["Message-ID"] = f"<{uuid5(run_id, recipient)}@{sender_domain}>"
                await send_copy(client, message, recipient, result)
    except (aiosmtplib.SMTPException, OSError) as error:
        logger.warning("The SMTP session failed for run_id=%s: %r", run_id, error)
        result.add_error(describe_connection_error(error), is_temporary=True)
    return result
