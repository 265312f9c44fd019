"""A disposable production deployment on loopback, for integration tests and benchmarks."""
