import os
import sys

import pytest

from floorturn.auth.passwords import LOW_COST, PasswordHasher

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="Only Linux has a nice value for each thread.")


def get_nice_value():
    return os.getpriority(os.PRIO_PROCESS, 0)


async def test_hashing_thread_has_a_lower_priority_than_the_event_loop():
    hashing_nice_value = await PasswordHasher(LOW_COST).run_in_executor(get_nice_value)

    assert hashing_nice_value > get_nice_value()
