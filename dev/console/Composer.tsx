import type { Channel } from '@tuckaway/contract';
import { useRef, useState } from 'react';
import { sendMessage } from './api';
import ErrorBanner from './ErrorBanner';
import { useAction } from './useAction';

export default function Composer({ channel }: { channel: Channel }) {
  const [text, setText] = useState('');
  const [files, setFiles] = useState<File[]>([]);
  const fileInput = useRef<HTMLInputElement>(null);
  const { runAction, isPending, errorMessage } = useAction();

  async function submitMessage(): Promise<void> {
    await sendMessage(channel, text, files);
    setText('');
    setFiles([]);
  }

  function addFiles(input: HTMLInputElement): void {
    setFiles([...files, ...(input.files ?? [])]);
    // Otherwise, choosing the same file again raises no change event.
    input.value = '';
  }

  return (
    <form
      onSubmit={event => {
        event.preventDefault();
        runAction(submitMessage);
      }}
    >
      <ErrorBanner message={errorMessage} />
      {files.map((file, index) => (
        <button
          key={index}
          type="button"
          className="chip attachment"
          aria-label={`Remove ${file.name}`}
          onClick={() => setFiles(files.toSpliced(index, 1))}
        >
          {file.name} ×
        </button>
      ))}
      <div className="composer">
        <input
          ref={fileInput}
          type="file"
          multiple
          hidden
          onChange={event => addFiles(event.target)}
        />
        <button type="button" onClick={() => fileInput.current?.click()}>
          Attach
        </button>
        <input
          aria-label="Message"
          placeholder="A link, a note, /find or /help"
          value={text}
          onChange={event => setText(event.target.value)}
        />
        <button
          className="primary"
          disabled={isPending || (!text.trim() && files.length === 0)}
        >
          Send
        </button>
      </div>
    </form>
  );
}
