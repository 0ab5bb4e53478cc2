from datetime import timedelta


class FrozenClock:
    def __init__(self, now):
        self.now = now

    def get_now(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)
