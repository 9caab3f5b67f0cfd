<address>
  <strong>{{ operator.name }}</strong><br>
  {{ operator.address }}<br>
  E-Mail: <a href="mailto:{{ operator.email }}">{{ operator.email }}</a><br>
  Telefon: {{ operator.phone }}
</address>
