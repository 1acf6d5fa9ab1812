export interface MapBook {
  id: string;
  name: string;
  purpose: string | null;
  colour: string;
  createdAt: string;
  updatedAt: string;
}

export interface MapBookSummary extends MapBook {
  markerCount: number;
}
