// Deeper than any palette's enamel, so that white sugar and icing stand out on them.

export const HOLLY_RED = "#a23c36";
export const FIR_GREEN = "#3f6352";
export const NIGHT_BLUE = "#3f5674";
