"""Development tools and fakes. Production works without this package."""
