"""An SMTP server that records messages and can stall in the middle of one."""

import asyncio

from aiosmtpd.smtp import SMTP, Envelope, Session


class MailSink:
    def __init__(self) -> None:
        self.message_count = 0
        self.should_stall = False
        self.has_stalled = asyncio.Event()

    async def create_server(self, host: str, port: int) -> asyncio.Server:
        return await asyncio.get_running_loop().create_server(lambda: SMTP(self, hostname=host), host, port)

    async def handle_DATA(self, _server: SMTP, _session: Session, _envelope: Envelope) -> str:  # noqa: N802 - aiosmtpd's name
        if self.should_stall:
            self.has_stalled.set()
            await asyncio.Future()  # aiosmtpd cancels this when the sender disconnects.
        self.message_count += 1
        return "250 OK"
