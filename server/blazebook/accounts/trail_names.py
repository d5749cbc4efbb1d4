import unicodedata

# iOS types the typographic apostrophe where Android types the ASCII one. Variation selectors are invisible.
EQUIVALENT_CHARACTERS = str.maketrans(
    {"\N{LEFT SINGLE QUOTATION MARK}": "'", "\N{RIGHT SINGLE QUOTATION MARK}": "'"}
    | {chr(code_point): "" for code_point in range(0xFE00, 0xFE10)}
)
# Unicode does not decompose these letters into a base letter and an accent.
BASE_LETTERS = str.maketrans({"æ": "ae", "đ": "d", "ł": "l", "ø": "o", "œ": "oe"})


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def get_trail_name_key(trail_name: str) -> str:
    """Return the form in which trail names are unique: case, Unicode form and invisible differences are ignored."""
    visible_name = "".join(character for character in trail_name if unicodedata.category(character) != "Cf")
    folded_name = unicodedata.normalize("NFKC", visible_name.translate(EQUIVALENT_CHARACTERS)).casefold()
    return collapse_whitespace(unicodedata.normalize("NFKC", folded_name))


def get_trail_name_search_key(trail_name: str) -> str:
    """Return the form in which trail names are searched: the unique key without accents."""
    decomposed_name = unicodedata.normalize("NFKD", get_trail_name_key(trail_name)).translate(BASE_LETTERS)
    return "".join(character for character in decomposed_name if not unicodedata.combining(character))


def normalize_trail_name(trail_name: str) -> str:
    """Return `trail_name` on one line, or raise `ValueError` if it cannot name a page under `/u/`."""
    # A browser resolves the path segment ".." before it sends the request.
    if get_trail_name_key(trail_name) in ("", ".."):
        raise ValueError('Input should have a visible character and differ from ".."')
    return collapse_whitespace(trail_name)
