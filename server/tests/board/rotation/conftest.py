import pytest

from tests.support.memory_floor import MemoryFloor


@pytest.fixture
def floor():
    """In memory: a store with default rules, and the reps A, B and C, who are all off."""
    return MemoryFloor()
