"""The rotation rules: synchronous functions that change a BoardState and perform no I/O."""
