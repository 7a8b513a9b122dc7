{% extends "accounts/page.html" %}

{% block heading %}{{ is_deleted|yesno:"Account deleted,No account found" }}{% endblock %}

{% block content %}
  {% if is_deleted %}
    <p>
      We deleted the account for <strong>{{ email }}</strong> and its data. You can keep charging
      with the app without an account.
    </p>
  {% else %}
    <p>There is no Voltspan account for <strong>{{ email }}</strong>, so nothing was deleted.</p>
    <a href="{% url 'deletion-request' %}">Try another address</a>
  {% endif %}
{% endblock %}
