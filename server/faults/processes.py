"""Child processes that a fault can kill and start again."""

import asyncio
import os
import signal
from collections.abc import Awaitable, Callable
from contextlib import suppress
from dataclasses import dataclass, field
from pathlib import Path

WAIT_TIMEOUT_S = 120
POLL_INTERVAL_S = 0.1


async def wait_until(description: str, is_met: Callable[[], Awaitable[bool]]) -> None:
    try:
        async with asyncio.timeout(WAIT_TIMEOUT_S):
            while not await is_met():  # noqa: ASYNC110 - the conditions are in other processes
                await asyncio.sleep(POLL_INTERVAL_S)
    except TimeoutError:
        raise TimeoutError(f"Waited {WAIT_TIMEOUT_S} s until {description}") from None


@dataclass
class ChildProcess:
    command: list[str]
    log_path: Path
    environment: dict[str, str] = field(default_factory=dict)
    user: str | None = None
    kill_signal: signal.Signals = signal.SIGKILL
    process: asyncio.subprocess.Process | None = None

    async def start(self) -> None:
        with self.log_path.open("a") as log_file:
            self.process = await asyncio.create_subprocess_exec(
                *self.command,
                cwd=self.log_path.parent,
                env={**os.environ, **self.environment},
                user=self.user,
                stdout=log_file,
                stderr=log_file,
                process_group=0,
            )

    async def run(self) -> None:
        await self.start()
        if self.process is None or await self.process.wait() != 0:
            raise RuntimeError(f"{self.command[0]} failed:\n{self.log_path.read_text()}")

    async def kill(self) -> None:
        """Ends the process and its children, without a chance to finish their work."""
        if self.process is not None and self.process.returncode is None:
            with suppress(ProcessLookupError):
                os.killpg(self.process.pid, self.kill_signal)
            await self.process.wait()
