import { PREVIEW_STATES } from '../previewStates';

const FEED_MODES = ['ok', 'slow', 'down', 'refuse'];

const STYLE_SHEET = `
  .preview { display: flex; flex: 1; gap: 32px; align-items: center; justify-content: center;
    background: #c9d0dc; color: #172b4d; font: 15px/1.5 system-ui, sans-serif; }
  .preview main { display: flex; flex-direction: column; width: 390px; height: min(844px, 100vh - 24px);
    border-radius: 28px; overflow: hidden; isolation: isolate; box-shadow: 0 12px 40px #172b4d40; }
  .preview nav { display: grid; gap: 12px; width: 240px; }
  .preview nav label { display: grid; gap: 2px; }
  .preview nav select { padding: 6px; font: inherit; }
  @media (max-width: 700px) {
    .preview { flex-direction: column-reverse; gap: 0; }
    .preview main { flex: 1; width: 100%; min-height: 0; border-radius: 0; }
    .preview nav { width: auto; padding: 4px; font-size: 13px; }
    .preview nav label { display: none; }
  }
`;

function openState(stateName) {
  window.location.search = stateName && `state=${stateName}`;
}

/** The app at phone size, beside the notice that its data is not live and the preview's controls. */
export function BrowserFrame({ preview, children }) {
  const { notice, services, stateName } = preview;
  return (
    <div className="preview">
      <style>{STYLE_SHEET}</style>
      <main>{children}</main>
      <nav aria-label="Preview controls">
        <strong>{notice}</strong>
        <label>
          State
          <select defaultValue={stateName} onChange={(event) => openState(event.target.value)}>
            <option value="">default</option>
            {Object.keys(PREVIEW_STATES).map((name) => (
              <option key={name}>{name}</option>
            ))}
          </select>
        </label>
        <label>
          Feed mode, from the next poll
          <select onChange={(event) => services.transitFeed.setMode(event.target.value)}>
            {FEED_MODES.map((mode) => (
              <option key={mode}>{mode}</option>
            ))}
          </select>
        </label>
      </nav>
    </div>
  );
}
