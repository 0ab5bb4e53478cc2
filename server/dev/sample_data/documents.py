"""Draws one-page PDFs for the sample reports and prescriptions."""

from collections.abc import Sequence

COLUMN_POSITIONS = (48, 320, 440)
GREEN, WHITE, BLACK, GRAY = "0.12 0.48 0.23", "1 1 1", "0.08 0.13 0.1", "0.33 0.39 0.36"


def _draw_text(text: str, *, x: int, y: int, size: int, color: str) -> str:
    return f"BT {color} rg /F1 {size} Tf {x} {y} Td <{text.encode('ascii').hex()}> Tj ET"


def _build_pdf(drawing: str) -> bytes:
    objects = [
        "<< /Type /Catalog /Pages 2 0 R >>",
        "<< /Type /Pages /Kids [3 0 R] /Count 1 /MediaBox [0 0 595 842] >>",
        "<< /Type /Page /Parent 2 0 R /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>",
        f"<< /Length {len(drawing)} >>\nstream\n{drawing}\nendstream",
        "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>",
    ]
    body = "%PDF-1.4\n"
    offset_table = f"xref\n0 {len(objects) + 1}\n0000000000 65535 f \n"
    for number, content in enumerate(objects, start=1):
        offset_table += f"{len(body):010d} 00000 n \n"
        body += f"{number} 0 obj\n{content}\nendobj\n"
    trailer = f"trailer\n<< /Size {len(objects) + 1} /Root 1 0 R >>\nstartxref\n{len(body)}\n%%EOF\n"
    return (body + offset_table + trailer).encode("ascii")


def build_document(*, title: str, subtitle: str, rows: Sequence[Sequence[str]]) -> bytes:
    """Return a PDF with a letterhead and a table of up to three columns. All text must be ASCII."""
    commands = [
        f"{GREEN} rg 0 732 595 110 re f",
        _draw_text(title, x=48, y=788, size=28, color=WHITE),
        _draw_text(subtitle, x=48, y=758, size=15, color=WHITE),
        _draw_text("Sample document with made-up values.", x=48, y=48, size=12, color=GRAY),
    ]
    for index, cells in enumerate(rows):
        y = 680 - 44 * index
        commands.append(f"0.88 0.91 0.88 rg 48 {y - 16} 499 1 re f")
        commands += [
            _draw_text(cell, x=x, y=y, size=16, color=BLACK) for x, cell in zip(COLUMN_POSITIONS, cells, strict=False)
        ]
    return _build_pdf("\n".join(commands))
