from echotop.reports.decoder import decode_pasted_text, decode_report
from tests.support.fake_clock import START_TIME


def decode_text(raw):
    return decode_report(raw, START_TIME)


def decode_pasted(raw):
    return decode_pasted_text(raw, START_TIME)


def decode_metar_body(body):
    return decode_text(f"METAR KMCI 141753Z {body}")


def decode_taf_body(body):
    return decode_text(f"TAF KMCI 141720Z 1418/1524 {body}")


def get_group(report, text):
    return next(group for group in report.groups if group.text == text)


def list_undecoded_texts(report):
    return [group.text for group in report.groups if group.decoded_text is None]
