export { NotebookScreen as default } from "@mitron/app/features/notes/notebook-screen";
