/** The app's look, in CSS that WeChat's older Android browsers also read. */
export const STYLE = `
* { box-sizing: border-box; margin: 0; min-width: 0; }
body { background: #f9f9f9; color: #1a1a1a; overflow-wrap: break-word; word-break: break-word;
  font: 16px/1.45 -apple-system, Roboto, 'PingFang SC', system-ui, sans-serif; }
main { max-width: 560px; margin: 0 auto; padding: 20px 20px 32px; }
main > * + *, form > * + * { margin-top: 16px; }
h1 { font-size: 28px; line-height: 1.25; font-weight: 800; }
h2, legend { padding: 0; font-size: 20px; font-weight: 700; }
fieldset { padding: 0; border: 0; }
small, .muted { display: block; color: #666; font-size: 14px; font-weight: 400; }
.banner { display: block; width: 100%; max-height: 240px; object-fit: cover; border-radius: 24px; }
.card { margin-top: 12px; padding: 20px; border-radius: 24px; background: #fff;
  box-shadow: 0 2px 10px rgba(0, 0, 0, .05); }
.card > * + * { margin-top: 8px; }
.line { display: flex; align-items: center; }
.line > * + * { flex: none; margin-left: 12px; }
.line > .grow { flex: 1; }
.option { position: relative; display: block; margin-top: 8px; }
.option input { position: absolute; z-index: 1; top: 50%; left: 18px; width: 22px; height: 22px;
  margin-top: -11px; accent-color: #166534; }
.option .line { min-height: 64px; padding: 10px 16px 10px 50px; border: 2px solid #f0f0f0;
  border-radius: 16px; background: #fff; flex-wrap: wrap; }
.option small { width: 100%; margin-left: 0; }
.option input:checked + .line { border-color: #84c95c; }
.field label { display: block; margin-bottom: 6px; font-size: 14px; font-weight: 600; }
.field input { width: 100%; height: 56px; padding: 0 16px; border: 1.5px solid #8a8a93;
  border-radius: 16px; background: #fff; color: inherit; font: inherit; -webkit-appearance: none; }
.field input[aria-invalid='true'] { border-color: #b91c1c; }
.field small, .error { margin-top: 6px; }
.error { color: #b91c1c; font-size: 14px; font-weight: 600; }
.button { display: block; width: 100%; padding: 16px; border: 0; border-radius: 999px;
  background: #c8f000; color: #1a1a1a; font: inherit; font-weight: 700; text-align: center;
  text-decoration: none; box-shadow: 0 4px 14px rgba(200, 240, 0, .4); }
.button.quiet { padding: 12px; border: 1px solid #d4d4d8; background: #fff; box-shadow: none; }
.button:active, .option:active { opacity: .7; }
.chip { padding: 4px 10px; border-radius: 12px; font-size: 12px; font-weight: 700; }
.notice { padding: 12px 16px; border-radius: 16px; font-size: 14px; font-weight: 600; }
.pending { background: #fef3c7; color: #92400e; }
.confirmed { background: #dcfce7; color: #166534; }
.cancelled { background: #f0f0f0; color: #52525b; }
.refused { background: #fee2e2; color: #b91c1c; }
`;
