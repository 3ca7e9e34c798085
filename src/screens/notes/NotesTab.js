const NotesTab = () => null;

export default NotesTab;
