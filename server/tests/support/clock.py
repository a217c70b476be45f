from datetime import UTC, datetime, timedelta


class FakeClock:
    """Starts on Wednesday 2027-01-13 at 10:00 in America/Chicago."""

    def __init__(self):
        self.now = datetime(2027, 1, 13, 16, 0, tzinfo=UTC)

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)
