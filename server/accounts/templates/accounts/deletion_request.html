{% extends "accounts/page.html" %}

{% block heading %}Delete your account{% endblock %}

{% block content %}
  <p>This permanently removes from our server:</p>
  <ul>
    <li>your email address and linked adapters</li>
    <li>your problem reports and diagnostics, with their logs</li>
    <li>your Auto Charge links</li>
  </ul>
  <p>Your adapter keeps working, and the charging history on your phone stays.</p>
  <form method="post" action="{% url 'deletion-request' %}">
    {% csrf_token %}
    {% include "accounts/field.html" with field=form.email %}
    <button>Email me a code</button>
  </form>
{% endblock %}
