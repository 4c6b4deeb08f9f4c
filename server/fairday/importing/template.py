"""The spreadsheet that counselors fill in. It has no example row, which could get imported."""

TEMPLATE_HEADER_LINE = (
    "Name,Booth,Description,Industries,Position types,Job titles,Majors,"
    "Sponsors visa,Accepts OPT/CPT,Website,X,Y,Width,Height\r\n"
)
# With a byte order mark, Excel opens the file as UTF-8 and saves it as UTF-8 again.
TEMPLATE_CONTENT = TEMPLATE_HEADER_LINE.encode("utf-8-sig")
