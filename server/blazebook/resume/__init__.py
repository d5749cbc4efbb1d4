"""A hiker's progress and history, as other people see them."""
