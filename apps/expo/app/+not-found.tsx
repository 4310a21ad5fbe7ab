export { DeadEnd as default } from "@mitron/app/components/dead-end";
