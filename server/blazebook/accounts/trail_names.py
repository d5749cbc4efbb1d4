import unicodedata


def get_trail_name_key(trail_name: str) -> str:
    """Return the form in which trail names are unique: case, Unicode form and repeated spaces are ignored."""
    folded_name = unicodedata.normalize("NFKC", trail_name).casefold()
    return " ".join(unicodedata.normalize("NFKC", folded_name).split())


def get_trail_name_search_key(trail_name: str) -> str:
    """Return the form in which trail names are searched: the unique key without accents."""
    decomposed_name = unicodedata.normalize("NFKD", get_trail_name_key(trail_name))
    return "".join(character for character in decomposed_name if not unicodedata.combining(character))
