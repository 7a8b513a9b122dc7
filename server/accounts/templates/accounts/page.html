{% load static %}<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Delete your account · Voltspan</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="{% static 'accounts/page.css' %}" />
  </head>
  <body>
    <header>
      <p class="brand">Voltspan</p>
      <h1>{% block heading %}{% endblock %}</h1>
    </header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
