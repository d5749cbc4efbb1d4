from werkzeug.security import check_password_hash, generate_password_hash

from blazebook.thread_pool import run_in_thread_pool


def hash_password(password: str) -> str:
    return run_in_thread_pool(generate_password_hash, password)


def verify_password(password_hash: str, password: str) -> bool:
    return run_in_thread_pool(check_password_hash, password_hash, password)
