import re


def format_rupees(amount_paise: int) -> str:
    """Format `amount_paise` with Indian digit grouping: 12345600 becomes ₹1,23,456."""
    rupees, paise = divmod(amount_paise, 100)
    grouped_rupees = re.sub(r"(\d)(?=(\d\d)+\d$)", r"\1,", str(rupees))
    return f"₹{grouped_rupees}.{paise:02d}" if paise else f"₹{grouped_rupees}"
