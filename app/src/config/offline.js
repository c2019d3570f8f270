// A phone has the whole app installed.
