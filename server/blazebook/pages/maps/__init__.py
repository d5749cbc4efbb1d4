"""Draws a route on outlines of the world, for an inline SVG."""
