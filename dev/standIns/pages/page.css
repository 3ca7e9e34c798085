* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  --accent: #2f5d50;
  --inset: max(16px, 50% - 460px);
  background: #f6f5f1;
  color: #22272b;
  font:
    15px/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
body.office {
  --accent: #37474f;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  gap: 16px;
  padding: 24px var(--inset);
  background: var(--accent);
  color: #fff;
}
h1 {
  font:
    30px/1.3 Georgia,
    serif;
}
h2 {
  font-size: 17px;
}
#case-caption {
  text-transform: capitalize;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
  align-items: start;
  gap: 16px;
  padding: 24px var(--inset);
}
section,
fieldset,
ol,
.column {
  display: grid;
  gap: 14px;
  min-width: 0;
  border: 0;
  list-style: none;
}
section {
  padding: 20px;
  border: 1px solid #e2e0d8;
  border-radius: 12px;
  background: #fff;
}
dl {
  display: grid;
  grid-template-columns: max-content 1fr;
  align-items: baseline;
  gap: 8px 24px;
}
label {
  display: grid;
  gap: 4px;
  font-size: 14px;
}
label.switch {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 15px;
}
input,
select,
textarea,
button {
  padding: 10px 12px;
  border: 1px solid #8a9096;
  border-radius: 8px;
  background: #fff;
  color: #22272b;
  font: inherit;
  accent-color: var(--accent);
}
select {
  width: 100%;
}
button {
  border: 0;
  background: var(--accent);
  color: #fff;
  font-weight: 600;
  cursor: pointer;
}
button:disabled {
  opacity: 0.5;
}
#messages {
  max-height: 420px;
  overflow-y: auto;
}
.caption {
  color: #5c646b;
  font-size: 13px;
}
.note,
.bubble {
  white-space: pre-wrap;
}
.message {
  display: grid;
  justify-items: start;
  gap: 2px;
}
.message.own {
  justify-items: end;
}
.bubble {
  max-width: 85%;
  padding: 8px 14px;
  border-radius: 16px;
  background: #efeee8;
}
.own .bubble {
  background: var(--accent);
  color: #fff;
}
