import re

EMI3_PATTERN = re.compile(r"([A-Z]{2})\*?([A-Z0-9]{3})\*?(E[A-Z0-9*]{1,31})")
DIN_PATTERN = re.compile(r"\+?([0-9]{1,3})\*([0-9]{2,6})\*([0-9*]{1,32})")


def normalize_charger_id(text: str | None) -> str:
    """Returns an eMI3 or DIN 70121 EVSE ID as `country*operator*outlet`; otherwise "".

    Separators inside the outlet part are kept: E1*23 and E12*3 can be neighboring outlets.
    """
    upper_text = (text or "").strip().upper()
    match = EMI3_PATTERN.fullmatch(upper_text) or DIN_PATTERN.fullmatch(upper_text)
    return "*".join(match.groups()) if match else ""
