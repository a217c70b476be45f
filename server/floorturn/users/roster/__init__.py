"""Importing users, and the stores and regions that they name, from a CSV file or a workbook."""
