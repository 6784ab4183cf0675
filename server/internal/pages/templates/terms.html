{{template "head" "Terms of use"}}
</head>
<body>
<main>
  <p class="brand">Storypole</p>
  <h1>Terms of use</h1>
  <p>Storypole is provided by {{.Name}}. By making an account you agree to these terms.</p>

  <h2>Check before you cut</h2>
  <p>Storypole works out dimensions and quantities from the numbers you enter. It does no structural design, and its warnings don't replace your local building rules. The spirit level is only as accurate as your phone. You are responsible for checking results before you cut, pour or order.</p>

  <h2>Your account</h2>
  <p>An account is for one person. Keep your password to yourself, and don't use the service to break the law or to disrupt it for others. What you save stays yours: we store it only to keep your devices in step, and you can export it from Settings at any time.</p>

  <h2>The trial</h2>
  <p>Each account can try Pro once, for 14 days. The trial needs no card and does not renew.</p>

  <h2>Pro subscriptions</h2>
  <p>Pro is billed monthly or yearly by the App Store or Google Play, at the price shown before you buy. It renews automatically until you cancel it in your store account; cancel at least 24 hours before the period ends. You keep Pro until the end of the period you paid for. Refunds are handled by the store. A subscription belongs to one Storypole account.</p>
  <p>When Pro ends, everything you saved stays readable and editable.</p>

  <h2>Availability and liability</h2>
  <p>The app works without a connection, and syncs when our server can be reached. We provide it as it is and, as far as the law allows, are not liable for wasted material or other losses from its use. Nothing here limits your rights as a consumer.</p>

  <h2>Leaving</h2>
  <p>You can <a href="delete-account">delete your account</a> at any time. That does not cancel a subscription.</p>

  <h2>Contact</h2>
  <p>Write to {{template "contact" .}}.</p>
  {{template "links"}}
</main>
</body>
</html>
