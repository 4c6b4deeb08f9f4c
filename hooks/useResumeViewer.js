import useFileShare from './useFileShare';

export default function useResumeViewer() {
  const { mutate, isPending, variables } = useFileShare();

  function openResume({ resumeId, fileName }) {
    if (isPending) return;
    mutate({ resumeId, path: `/resumes/${resumeId}/file`, fileName, mimeType: 'application/pdf' });
  }

  return { openResume, openingResumeId: isPending ? variables.resumeId : undefined };
}
