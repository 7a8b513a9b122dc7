{% extends "accounts/page.html" %}

{% block heading %}Check your email{% endblock %}

{% block content %}
  <p>
    We sent a code to <strong>{{ form.email.value }}</strong>. Enter it to delete your account.
    This can't be undone.
  </p>
  <form method="post" action="{% url 'deletion-confirmation' %}">
    {% csrf_token %}
    {{ form.email.as_hidden }} {{ form.email.errors }}
    {% include "accounts/field.html" with field=form.code %}
    <button class="destructive">Delete my account</button>
  </form>
  <a href="{% url 'deletion-request' %}">Ask for a new code</a>
{% endblock %}
