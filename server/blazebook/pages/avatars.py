"""The initials and color that replace a missing avatar photo. They match the app's; see `fixtures/avatars.json`."""

# The number of `.avatar-color-N` rules in `hiker.css`.
AVATAR_COLOR_COUNT = 9


def get_initials(trail_name: str) -> str:
    """Return the first letters of the first two words, or the first two letters of a single word."""
    words = [letters for word in trail_name.split() if (letters := "".join(filter(str.isalnum, word)))]
    if not words:
        return trail_name[:1]
    return (words[0][0] + words[1][0] if len(words) > 1 else words[0][:2]).upper()


def get_avatar_color_index(trail_name: str) -> int:
    checksum = sum(ord(character) * position for position, character in enumerate(trail_name, start=1))
    return checksum % AVATAR_COLOR_COUNT
