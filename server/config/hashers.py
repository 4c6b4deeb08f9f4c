from django.contrib.auth.hashers import Argon2PasswordHasher


class OwaspArgon2PasswordHasher(Argon2PasswordHasher):
    """Argon2id with OWASP's recommended parameters: 19 MiB, two iterations, one lane."""

    memory_cost = 19 * 1024
    time_cost = 2
    parallelism = 1
