def seed_demo_data() -> None:
    """Create the demo accounts unless they exist, and print their logins. Requires an application context."""
