"""Makes the C allocator return large buffers, such as decoded photos, to the operating system."""

import ctypes
import platform

# The parameter's number in glibc's malloc.h.
M_MMAP_THRESHOLD = -3
MMAP_THRESHOLD_BYTES = 128 * 1024


def pin_mmap_threshold() -> None:
    """Keep glibc's initial threshold, from which a buffer is unmapped when it is freed.

    By default, freeing such a buffer raises the threshold to its size, up to 32 MB. Each thread
    that has converted a photo then retains tens of megabytes.
    """
    libc_name, _ = platform.libc_ver()
    if libc_name == "glibc":
        ctypes.CDLL(None).mallopt(M_MMAP_THRESHOLD, MMAP_THRESHOLD_BYTES)
