<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Pay by card</title>
    <style>
      :root { color-scheme: light dark; --primary: light-dark(#1f7a3b, #72d28d); --secondary: light-dark(#55645b, #a3b3a8); }
      * { box-sizing: border-box; margin: 0; }
      body { font: 14px/20px Roboto, system-ui, sans-serif; color: light-dark(#14211a, #edf3ee); background: light-dark(#f5f8f5, #0f1512); }
      form { display: grid; gap: 16px; max-width: 420px; margin: auto; padding: 8px 16px 24px; }
      .card { display: grid; gap: 4px; padding: 24px; border-radius: 16px; color: #fff; background: linear-gradient(135deg, #14562a, #26813f); }
      .card h1 { font-size: 32px; line-height: 38px; }
      .chip { width: 40px; height: 28px; margin-bottom: 24px; border-radius: 6px; background: #ffd98a; }
      label { display: grid; padding: 8px 14px; border: 1px solid #7f8d84; border-radius: 12px; font-size: 12px; color: var(--secondary); background: light-dark(#fff, #19221d); }
      label:focus-within { border-color: var(--primary); box-shadow: 0 0 0 1px var(--primary); }
      input { min-width: 0; padding: 0; border: 0; outline: 0; font: inherit; font-size: 18px; letter-spacing: 1px; background: none; }
      .hint { padding: 12px 16px; border-radius: 16px; color: light-dark(#1d5bb8, #93bcfa); background: light-dark(#e7f0fd, #172a45); }
      .hint b { white-space: nowrap; }
      button { height: 52px; border: 0; border-radius: 16px; font: inherit; font-size: 16px; font-weight: 500; color: light-dark(#fff, #07210f); background: var(--primary); }
    </style>
  </head>
  <body>
    <main>
      <form method="post">
        <div class="card">
          <div class="chip"></div>
          <p>Paying Kushal</p>
          <h1>{{ amount }}</h1>
        </div>
        <label>Card number <input name="cardNumber" inputmode="numeric" autocomplete="off" required></label>
        <p class="hint">The test card is <b>{{ test_card_number }}</b>. Any other card is declined.</p>
        <button>Pay {{ amount }}</button>
      </form>
    </main>
  </body>
</html>
