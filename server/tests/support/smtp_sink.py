import socket
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller


def find_unused_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


class SmtpSink:
    """A real SMTP server on a loopback port. Keeps what it accepts, and refuses what a test tells it to."""

    def __init__(self, **controller_options):
        self.port = find_unused_port()
        self.controller = Controller(self, hostname="127.0.0.1", port=self.port, **controller_options)
        self.messages = []
        self.transaction_count = 0
        # SMTP replies such as "550 No such user".
        self.sender_refusal = None
        self.recipient_refusals = {}

    def __enter__(self):
        self.controller.start()
        return self

    def __exit__(self, *_exception):
        self.controller.stop()

    def list_recipients(self):
        return [message["To"] for message in self.messages]

    async def handle_MAIL(self, _server, _session, envelope, address, _options):  # noqa: N802  # aiosmtpd's hook name
        self.transaction_count += 1
        if self.sender_refusal:
            return self.sender_refusal
        envelope.mail_from = address
        return "250 OK"

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802  # aiosmtpd's hook name
        if address in self.recipient_refusals:
            return self.recipient_refusals[address]
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802  # aiosmtpd's hook name
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"
