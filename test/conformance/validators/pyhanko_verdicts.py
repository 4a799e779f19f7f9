"""Usage: pyhanko_verdicts.py ROOT_CERTIFICATE FILE...

Prints a JSON array that has, for each FILE, an array with one verdict for each signature.
"""

import json
import sys

from pyhanko.pdf_utils.reader import PdfFileReader
from pyhanko.sign import diff_analysis
from pyhanko.sign.general import load_cert_from_pemder
from pyhanko.sign.validation import validate_pdf_signature, validate_pdf_timestamp
from pyhanko_certvalidator import ValidationContext

# The default policy, except that DocMDP levels 2 and 3 permit a new visible signature.
DIFF_POLICY = diff_analysis.StandardDiffPolicy(
    global_rules=diff_analysis.DEFAULT_DIFF_POLICY.global_rules,
    form_rule=diff_analysis.FormUpdatingRule(
        field_rules=[
            diff_analysis.SigFieldCreationRule(allow_new_visible_after_certify=True),
            diff_analysis.SigFieldModificationRule(),
            diff_analysis.GenericFieldModificationRule(),
        ]
    ),
)


def get_verdict(signature, root):
    context = ValidationContext(trust_roots=[root], allow_fetching=False)
    is_timestamp = signature.sig_object_type == "/DocTimeStamp"
    validate = validate_pdf_timestamp if is_timestamp else validate_pdf_signature
    try:
        status = validate(signature, context, diff_policy=DIFF_POLICY)
    except Exception as error:
        return {"fieldName": signature.field_name, "error": type(error).__name__}
    return {
        "fieldName": signature.field_name,
        "isIntact": status.intact,
        "isValid": status.valid,
        "isTrusted": status.trusted,
        "areLaterChangesAllowed": (
            status.modification_level != diff_analysis.ModificationLevel.OTHER
            and (is_timestamp or status.docmdp_ok)
        ),
    }


def get_file_verdicts(file_path, root):
    with open(file_path, "rb") as file:
        reader = PdfFileReader(file, strict=False)
        return [get_verdict(signature, root) for signature in reader.embedded_signatures]


root_path, *file_paths = sys.argv[1:]
root_certificate = load_cert_from_pemder(root_path)
print(json.dumps([get_file_verdicts(file_path, root_certificate) for file_path in file_paths]))
