"""Readers of an import's response and of a parsed spreadsheet's problems."""


def get_counts(report):
    """Return the counts that are not zero."""
    names = ["created", "updated", "unchanged", "skipped", "invalid"]
    return {name: report[f"{name}Count"] for name in names if report[f"{name}Count"]}


def get_rows_and_codes(problems):
    return [(problem["row"], problem["code"]) for problem in problems]


def get_problem_codes(spreadsheet):
    return [problem.code for problem in spreadsheet.problems.errors + spreadsheet.problems.warnings]


def get_fields_by_header(report):
    return {column["header"]: column["field"] for column in report["detectedColumns"]}
