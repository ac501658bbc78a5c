export default function ErrorBanner({ message }: { message?: string }) {
  return (
    message && (
      <p className="error" role="alert">
        {message}
      </p>
    )
  );
}
