"""Server-rendered web pages: public profiles, share links and errors."""
