<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="color-scheme" content="light dark" />
    <title>Share to Tuckaway</title>
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        justify-content: center;
        align-items: start;
        gap: 32px;
        margin: 24px;
        font:
          16px Roboto,
          system-ui;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 48px);
        border: 1px solid gray;
        border-radius: 28px;
      }
      form,
      label {
        display: grid;
        gap: 4px;
      }
      form {
        gap: 16px;
        width: 320px;
      }
      h1,
      p {
        margin: 0;
      }
      input,
      textarea,
      button {
        padding: 12px;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <iframe title="Tuckaway" allow="camera"></iframe>
    <form>
      <h1>Share to Tuckaway</h1>
      <p>This form plays another app’s share sheet.</p>
      <label>Text or link <textarea name="text" rows="4"></textarea></label>
      <label>Subject <input name="subject" /></label>
      <label>Files <input name="files" type="file" multiple /></label>
      <button>Share</button>
    </form>
    <script type="module">
      const channel = new BroadcastChannel('simulated-shares');
      const form = document.querySelector('form');
      document.querySelector('iframe').src = `/${location.search}`;

      form.addEventListener('submit', event => {
        event.preventDefault();
        const text = form.elements.text.value.trim();
        const files = [...form.elements.files.files];
        if (text === '' && files.length === 0) {
          form.elements.text.focus();
          return;
        }
        channel.postMessage({
          text,
          subject: form.elements.subject.value,
          files,
        });
        form.reset();
      });
    </script>
  </body>
</html>
