import platform
import subprocess
import sys

import pytest

BUFFER_BYTES = 16_000_000
# The first buffer would raise the threshold, and the second would then stay in the heap.
PRINT_RETAINED_BYTES = f"""
import psutil
from sonnenplatz.allocator import pin_mmap_threshold

pin_mmap_threshold()
initial_bytes = psutil.Process().memory_info().rss
for _ in range(2):
    bytearray({BUFFER_BYTES})
print(psutil.Process().memory_info().rss - initial_bytes)
"""


@pytest.mark.skipif(platform.libc_ver()[0] != "glibc", reason="Only glibc has the threshold")
def test_freed_large_buffer_is_returned_to_the_operating_system():
    command = [sys.executable, "-c", PRINT_RETAINED_BYTES]

    retained_bytes = int(subprocess.check_output(command))  # noqa: S603

    assert retained_bytes < BUFFER_BYTES / 2
