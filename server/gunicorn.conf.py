import gc

worker_class = "gevent"

# A new connection costs a phone on a weak link two or three round trips.
keepalive = 75

# Paths hold the tokens of share, reset and download links.
accesslog = None

# Several instances may run on one host, and none is managed through `gunicornc`.
control_socket_disable = True


def post_worker_init(_worker: object) -> None:
    """Exempt the loaded modules from garbage collection, since scanning them stalls a request for about 100 ms."""
    gc.collect()
    gc.freeze()
