import type { ChatMessage } from '../chat/createTranscript';

interface Props {
  message: ChatMessage;
  onButtonTap: (data: string) => void;
}

export default function ChatBubble({
  message: { type, text, edit },
  onButtonTap,
}: Props) {
  return (
    <div className="message" data-type={type}>
      <p className="bubble">
        {edit?.text ?? text}
        {edit && <small>edited</small>}
        {type === 'userFile' && <small>file</small>}
      </p>
      {edit?.buttons.map((buttons, rowIndex) => (
        <div className="button-row" key={rowIndex}>
          {buttons.map(({ text: label, callback_data: data, url }) =>
            data ? (
              <button key={data} onClick={() => onButtonTap(data)}>
                {label}
              </button>
            ) : (
              <a key={url} href={url} target="_blank" rel="noreferrer">
                {label}
              </a>
            ),
          )}
        </div>
      ))}
    </div>
  );
}
