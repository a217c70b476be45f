{# Tables and inline styles, because mail clients drop most other layout and many drop style sheets. #}
{% set table = 'role="presentation" width="100%" cellpadding="0" cellspacing="0"' | safe %}
{% set secondary = "color:#63636B;font-size:13px" %}
<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{ title }}: {{ scope_name }}</title>
</head>
<body style="margin:0;background:#FFFFFF">
<table {{ table }} align="center" style="max-width:600px;margin:0 auto;font:15px/1.4 Roboto,Helvetica,Arial,sans-serif;color:#212121;word-break:break-word">
<tr><td style="padding:16px">
  <div style="background:#D80F45;color:#FFFFFF;border-radius:16px;padding:20px">
    <div style="font-size:13px">Floorturn · {{ title }}</div>
    <h1 style="margin:4px 0;font-size:26px;line-height:1.2">{{ scope_name }}</h1>
    <div>{{ dates }}</div>
  </div>

  <table {{ table }} style="margin-top:12px;background:#F5F5F5;border-radius:12px;table-layout:fixed"><tr>
  {% for headline in headlines %}
    <td valign="top" style="padding:16px 0 16px 16px">
      <div style="{{ secondary }}">{{ headline.label }}</div>
      <div style="font-size:22px;font-weight:bold">{{ headline.value }}</div>
      {% if headline.change %}
      <div style="font-size:13px;color:{{ '#047857' if headline.change > 0 else '#B42318' }}">
        {{ "▲" if headline.change > 0 else "▼" }} {{ "{:,.1f}".format(headline.change | abs) }}{{ headline.change_unit }}
      </div>
      {% endif %}
      <div style="{{ secondary }}">was {{ headline.previous_value }}</div>
    </td>
  {% endfor %}
  </tr></table>
  <p style="margin:8px 4px;{{ secondary }}">{% include "summary.txt" %} Compared with {{ previous_dates }}.</p>

  {% for section in sections %}
  {% set max_magnitude = section.rows | map(attribute="magnitude") | select | max | default(1) %}
  <div style="margin-top:12px;padding:16px;background:#F5F5F5;border-radius:12px">
    <h2 style="margin:0;font-size:17px">{{ section.title }}</h2>
    <table {{ table }} style="font-size:15px">
{% for row in section.rows %}
<tr><td style="padding-top:10px">{{ row.label }}</td><th align="right" nowrap style="padding:10px 0 0 8px">{{ row.value }}</th></tr>
<tr><td colspan="2" style="{{ secondary }}">{{ row.detail }}
{% if row.magnitude is not none %}
<div style="margin-top:4px;background:#E2E2E6;border-radius:3px"><div style="width:{{ (100 * row.magnitude / max_magnitude) | round | int }}%;height:6px;background:#D80F45;border-radius:3px"></div></div>
{% endif %}
</td></tr>
{% endfor %}
    </table>
    {% if section.omitted_row_count %}
    <p style="margin:12px 0 0;{{ secondary }}">{{ "{:,}".format(section.omitted_row_count) }} more in the attached report.</p>
    {% endif %}
  </div>
  {% endfor %}

  <p style="margin:16px 4px;{{ secondary }}">{% include "footer.txt" %}</p>
</td></tr>
</table>
</body>
</html>
