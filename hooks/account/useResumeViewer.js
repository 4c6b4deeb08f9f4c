import useFileShare from '../common/useFileShare';

export default function useResumeViewer() {
  const { mutate, isPending, variables } = useFileShare();
  const openingResumeId = isPending ? variables.resumeId : undefined;

  function openResume({ resumeId, fileName }) {
    if (resumeId === openingResumeId) return;
    mutate({ resumeId, path: `/resumes/${resumeId}/file`, fileName, mimeType: 'application/pdf' });
  }

  return { openResume, openingResumeId };
}
