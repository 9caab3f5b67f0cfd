<ul>
  <li>Deine Chatpartner behalten die Texte eures Chats unter „Gelöschtes Konto“, ohne deine Fotos. Antworten anderer auf deine Beiträge bleiben stehen.</li>
  <li>Von Bewertungen, die du abgegeben hast, bleiben die Sterne, ohne Namen und Text.</li>
  <li>Deine Herkunftsnachweise bleiben prüfbar, ohne Namen, Anschriften und Foto. Fotos und PDFs, die du mit einem Tier übergeben hast, bleiben bei der kaufenden Person. Nachweise, die andere für dich ausgestellt haben, bleiben unverändert bei ihnen.</li>
  <li>Kopien gemeldeter Inhalte und das Moderationsprotokoll bewahren wir pseudonymisiert 6 Monate auf.</li>
</ul>
