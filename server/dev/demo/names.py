from collections.abc import Iterator
from random import Random

FIRST_NAMES = [
    *["Aaliyah", "Amir", "Anika", "Ben", "Camille", "Chidi", "Daniel", "Elif", "Emma", "Farah"],
    *["Gabriel", "Hana", "Imani", "Isaac", "Jonah", "José", "Kai", "Keira", "Leo", "Linh"],
    *["Mateo", "Naomi", "Noor", "Omar", "Quinn", "Ravi", "Sofía", "Tessa", "Wei", "Zoë"],
]
LAST_NAMES = [
    *["Abbott", "Adeyemi", "Álvarez", "Bianchi", "Brandt", "Brooks", "Chen", "Cohen", "Das"],
    *["Dubois", "Eriksen", "Foster", "García", "Haddad", "Ito", "Jackson", "Kim", "Kowalski"],
    *["Mensah", "Müller", "Nasser", "Nguyen", "O'Neill", "Patel", "Reyes", "Silva", "Zhang"],
]


def generate_names(random: Random) -> Iterator[str]:
    """Return distinct full names in random order."""
    names = [f"{first_name} {last_name}" for first_name in FIRST_NAMES for last_name in LAST_NAMES]
    random.shuffle(names)
    return iter(names)
