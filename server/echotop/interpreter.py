import gc
import sys

THREAD_SWITCH_INTERVAL_SECONDS = 0.00001
GC_ALLOCATION_THRESHOLD = 20_000


def configure_interpreter() -> None:
    """Keep a feed refresh from stalling requests. Call once, after the app is built."""
    # The event loop releases the GIL for each socket or log write. At the default interval, it then
    # waits 5 ms for the thread that parses a feed.
    sys.setswitchinterval(THREAD_SWITCH_INTERVAL_SECONDS)
    # Parsing triggers full collections, which would otherwise scan every imported module.
    gc.freeze()
    # One feed allocates tens of thousands of objects; the default threshold is 700.
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
